import { useScrollToTop, type Href } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { usePageTitle } from '../../hooks/usePageTitle';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { contentWidth, FAB_CLEARANCE, maxFontScale, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';
import { ScreenHeader } from './ScreenHeader';
import { ToolbarHeightContext } from './toolbarHeightContext';
import { Scroller } from '../scrolling/Scroller';
import { ToastAnchor } from '../overlays/ToastAnchor';

const FAB_HEIGHT = 56;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The browser's document title. Defaults to `title`. */
  pageTitle?: string;
  /** Where Back leads when there is no history. The four tabs have none. */
  back?: Href;
  actions?: ReactNode;
  width?: keyof typeof contentWidth;
  /** False where the content scrolls itself. It then gets no padding either. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Fixed above the content, and below it. The footer stays above the keyboard. */
  banner?: ReactNode;
  footer?: ReactNode;
  /** Hides `footer` and the bottom inset, without unmounting the footer. */
  footerHidden?: boolean;
  /** A floating button on a phone, and a button in the header on a wide window. */
  addAction?: { label: string; onPress: () => void; disabled?: boolean };
  children: ReactNode;
}

export function Screen({
  pageTitle,
  width = 'readable',
  scroll = true,
  scrollRef,
  banner,
  footer,
  footerHidden,
  addAction,
  actions,
  children,
  ...header
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { wide } = useWindowClass();
  const aboveTabBar = !wide && !header.back;
  const fab = wide ? undefined : addAction;
  const isKeyboardVisible = useKeyboardVisible();
  const isFabVisible = fab !== undefined && !isKeyboardVisible;
  const column = [styles.column, { maxWidth: contentWidth[width] }];
  const raised = { backgroundColor: palette.elevation.level2 };
  const defaultScrollRef = useRef<ScrollView>(null);
  const [toolbarHeights, setToolbarHeights] = useState<Record<string, number>>({});
  const toolbarHeight = Math.max(0, ...Object.values(toolbarHeights));
  useScrollToTop(defaultScrollRef);
  usePageTitle(pageTitle ?? header.title);

  const headerActions = (
    <>
      {actions}
      {wide && addAction && (
        <Button
          mode="contained"
          icon="plus"
          disabled={addAction.disabled}
          onPress={addAction.onPress}
          style={styles.addButton}
        >
          {addAction.label}
        </Button>
      )}
    </>
  );

  return (
    <View role="main" style={arrange.fill}>
      <ScreenHeader {...header} actions={headerActions} style={column} />
      {banner && <View style={[column, styles.banner]}>{banner}</View>}
      <View style={arrange.fill}>
        {scroll ? (
          <Scroller
            ref={scrollRef ?? defaultScrollRef}
            contentContainerStyle={[column, styles.content, fab && styles.clearOfFab]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[column, arrange.fill]}>
            <ToolbarHeightContext value={setToolbarHeights}>{children}</ToolbarHeightContext>
          </View>
        )}
        <ToastAnchor bottomInset={isFabVisible ? FAB_HEIGHT + space.lg : toolbarHeight} />
        {isFabVisible && (
          <View style={column}>
            <FAB
              icon="plus"
              {...fab}
              labelMaxFontSizeMultiplier={maxFontScale.control}
              color={fab.disabled ? undefined : palette.onPrimary}
              style={[
                styles.fab,
                { backgroundColor: fab.disabled ? palette.surfaceVariant : palette.primary },
              ]}
            />
          </View>
        )}
      </View>
      <View
        style={[
          Boolean(footer) && raised,
          footerHidden && styles.hidden,
          { paddingBottom: aboveTabBar || isKeyboardVisible ? 0 : insets.bottom },
        ]}
      >
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  banner: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    gap: space.sm,
  },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  hidden: { display: 'none' },
  clearOfFab: { paddingBottom: FAB_CLEARANCE },
  addButton: { marginRight: space.sm },
  fab: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
