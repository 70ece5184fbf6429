import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

/** For navigating from outside any screen. */
export const rootNavigation = createNavigationContainerRef<StackParams>();
