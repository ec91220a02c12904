import {useNavigation} from '@react-navigation/native'

/** Goes back, or to the first screen when a deep link left nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useNavigation()
  return () => {
    if (navigation.canGoBack()) return navigation.goBack()
    const [firstRouteName] = navigation.getState()?.routeNames ?? []
    navigation.reset({routes: [{name: firstRouteName}]})
  }
}
