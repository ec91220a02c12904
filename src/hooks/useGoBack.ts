import {useNavigation} from '@react-navigation/native'

/** Goes back. Only a deep link before onboarding leaves nothing to go back to, since Tabs is the root of every other. */
export function useGoBack(): () => void {
  const navigation = useNavigation()
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.reset({routes: [{name: 'Onboarding'}]}))
}
