import { CommonActions, useNavigation } from '@react-navigation/native';

import type { TabParamList } from './types';

/** Returns a function that shows a tab and closes every screen above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return <Name extends keyof TabParamList>(
    screen: Name,
    params?: TabParamList[Name],
  ) =>
    navigation.dispatch(
      CommonActions.navigate('Tabs', { screen, params }, { pop: true }),
    );
}
