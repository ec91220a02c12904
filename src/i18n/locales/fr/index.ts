import body from './body.json'
import charts from './charts.json'
import common from './common.json'
import dashboard from './dashboard.json'
import metrics from './metrics.json'
import onboarding from './onboarding.json'
import scores from './scores.json'
import settings from './settings.json'
import sleep from './sleep.json'
import sources from './sources.json'
import widgets from './widgets.json'
import workoutDetail from './workoutDetail.json'
import workouts from './workouts.json'

export const fr = {
  body,
  charts,
  common,
  dashboard,
  metrics,
  onboarding,
  scores,
  settings,
  sleep,
  sources,
  widgets,
  workoutDetail,
  workouts
}
