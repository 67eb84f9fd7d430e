import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList, TabParamList } from '../navigation/routeParams';

type ParamList = RootStackParamList & TabParamList;

export type Navigator = NativeStackNavigationProp<RootStackParamList>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}

export function useRouteParams<Name extends keyof ParamList>(): ParamList[Name] {
  return useRoute<RouteProp<ParamList, Name>>().params as ParamList[Name];
}
