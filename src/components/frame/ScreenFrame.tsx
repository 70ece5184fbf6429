import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/themedStyles';
import { SPACE } from '../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../theme/typography';
import { TextGrowthLimit } from '../ui/AppText';
import { useReportHeaderEdge } from './useHeaderEdge';

interface Props {
  /** Stays at the top: a `TitleBar`, and any tabs under it. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that brings its own list, map or scroller. */
  scroll?: boolean;
  /** Lets a screen without a header draw under the status bar. */
  underStatusBar?: boolean;
  surface?: 'page' | 'paper';
  children: ReactNode;
}

function Header(props: ViewProps) {
  return <View {...props} onLayout={useReportHeaderEdge()} />;
}

/** The one place that deals with system bars and the keyboard. */
export function ScreenFrame({
  header,
  footer,
  scroll = true,
  underStatusBar,
  surface = 'page',
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bodyInsets = {
    paddingTop: header || underStatusBar ? 0 : insets.top,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    // Drawn edge to edge, Android no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, styles[surface]]}
    >
      {header ? (
        <Header style={[styles.header, sides, { paddingTop: insets.top }]}>
          <TextGrowthLimit value={BAR_TEXT_GROWTH}>{header}</TextGrowthLimit>
        </Header>
      ) : null}
      <View style={[styles.fill, sides, bodyInsets]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, sides, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>
            <TextGrowthLimit value={BAR_TEXT_GROWTH}>{footer}</TextGrowthLimit>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  paper: { backgroundColor: colors.paper },
  header: {
    backgroundColor: colors.block,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flexGrow: 1, gap: SPACE.m, padding: SPACE.l },
  footer: {
    backgroundColor: colors.block,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerContent: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: 10,
  },
}));
