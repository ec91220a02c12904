import type {Translate} from '@i18n/createTranslator'
import type {Plan} from '@service/billing/Billing'

interface PlanTexts {
  summary: string
  /** What is charged and when, shown above the purchase button. */
  terms: string
  action: string
}

export function describePlan({id, displayPrice: price, trialDayCount}: Plan, t: Translate): PlanTexts {
  if (id === 'yearly' && trialDayCount) {
    return {
      summary: t('settings.paywall.trial.summary', {count: trialDayCount}),
      terms: t('settings.paywall.trial.terms', {count: trialDayCount, price}),
      action: t('settings.paywall.trial.action')
    }
  }
  const isSubscription = id === 'monthly' || id === 'yearly'
  return {
    summary: t(`settings.plan.${id}.summary`),
    terms: t(`settings.plan.${id}.terms`, {price}),
    action: t(isSubscription ? 'settings.paywall.subscribe' : 'settings.paywall.buy', {price})
  }
}
