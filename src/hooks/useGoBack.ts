import {useNavigation} from '@react-navigation/native'

/** Goes back. Only a screen that was open when onboarding ended has none below it, and gives way to the tabs. */
export function useGoBack(): () => void {
  const navigation = useNavigation()
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.reset({routes: [{name: 'Tabs'}]}))
}
