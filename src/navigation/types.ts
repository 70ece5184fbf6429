import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReflectionTarget } from '../domain/record';

export type TabParams = {
  Library: undefined;
  Translate: undefined;
  Camera: { stopId?: string } | undefined;
  Settings: undefined;
};

/** A null `journeyId` means Unfiled. */
export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewJourney: { topic: string; carriedQuestions: string[] } | undefined;
  Route: { journeyId: string; stopId?: string };
  Reflection: ReflectionTarget;
  Record: { journeyId: string | null };
  Search: { journeyId: string | null } | undefined;
  Compare: { journeyIds: [string, string] };
  Report: { journeyId: string };
  Conversation: { translationId: string };
  Photo: { photoQuestionId: string };
  Privacy: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how the library types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
