import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheet
} from '@gorhom/bottom-sheet'
import { createContext, type ReactNode, use, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useCloseOwnOverlay } from '@/src/context/overlays'
import { useBackPress } from '@/src/hooks/useBackPress'
import { layout } from '@/src/theme/layout'

import { type Actions, presentActions } from '../controls/action'
import { Row } from '../controls/Row'
import { OutsideText } from '../Text'

const GAP_ABOVE = 56
const ROOM_ABOVE_START = 160

const StartContext = createContext((_y: number): void => {})

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation()
  const label = t('common.close')
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel={label} accessibilityHint={label} />
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={[style, styles.behind]}>
      <View style={[layout.fill, layout.column, styles.surface, { backgroundColor: useTheme().colors.elevation.level1 }]} />
    </View>
  )
}

function Handle(): ReactNode {
  return <View style={[styles.grip, { backgroundColor: useTheme().colors.outline }]} />
}

/** Show it with `showOverlay`. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const sheet = useRef<BottomSheet>(null)
  const close = useCloseOwnOverlay()
  useBackPress(() => sheet.current?.close())
  useEffect(() => Keyboard.dismiss(), [])
  const scroller = useRef<BottomSheetScrollViewMethods>(null)
  const startY = useRef(0)

  function scrollToStart(y: number): void {
    startY.current = y
    if (y > ROOM_ABOVE_START) scroller.current?.scrollTo({ y: y - ROOM_ABOVE_START, animated: false })
  }

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={close} style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheet}
        // Left as they are, these make the whole sheet one slider with an English name.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        topInset={insets.top + GAP_ABOVE}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        // The library holds the content at its top until the sheet has risen.
        onChange={(index) => index === 0 && scrollToStart(startY.current)}
        onClose={close}>
        <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" style={layout.column}>
          <View style={{ paddingBottom: insets.bottom + 12 }}>
            <OutsideText role="heading" variant="titleLarge" numberOfLines={2} style={styles.title}>
              {title}
            </OutsideText>
            <StartContext value={scrollToStart}>{children}</StartContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  )
}

/** A long sheet opens with this child of its own in view. */
export function SheetStart({ children }: { children: ReactNode }): ReactNode {
  const scrollToStart = use(StartContext)
  return <View onLayout={({ nativeEvent }) => scrollToStart(nativeEvent.layout.y)}>{children}</View>
}

/** Slides away the sheet that the calling component is in. */
export function useCloseSheet(): () => void {
  const { forceClose } = useBottomSheet()
  return () => forceClose()
}

export function SheetActions({ actions }: { actions: Actions }): ReactNode {
  const close = useCloseSheet()
  return presentActions(actions).map((action, index) => (
    <Row
      key={index}
      {...action}
      onPress={() => {
        close()
        action.onPress()
      }}
    />
  ))
}

export function ActionSheet({ title, actions }: { title: string; actions: Actions }): ReactNode {
  return (
    <Sheet title={title}>
      <SheetActions actions={actions} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  behind: { pointerEvents: 'none' },
  surface: { borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  grip: { alignSelf: 'center', marginVertical: 14, width: 32, height: 4, borderRadius: 2 },
  title: { marginHorizontal: 16, marginBottom: 8 }
})
