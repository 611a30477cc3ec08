import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { usePageTitle } from '../../hooks/usePageTitle.js';
import { layout, useIsWide } from '../../styles/layout.js';
import { goBack } from '../../utils/goBack.js';
import { OfflineBanner } from '../sync/OfflineBanner.js';
import { Footer } from './Footer.js';
import { Page } from './Page.js';
import { ScreenHeader } from './ScreenHeader.js';
import { ScrollBody } from './ScrollBody.js';

/**
 * The frame of every screen. `subtitle`, `left`, `right` and `below` fill its header.
 * @param {object} props
 * @param {boolean} [props.large] A tab's own screen: a big title, and no Back.
 * @param {boolean} [props.wide] Takes the whole width, for two panes.
 * @param {boolean} [props.scroll] False when the content scrolls by itself.
 */
export function Screen({
  title,
  large,
  wide,
  onBack,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  refreshing,
  children,
  ...header
}) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const leave = useCallback(() => goBack(navigation), [navigation]);
  usePageTitle(title);

  // A `wide` screen renders the footer inside a pane, and a `large` one's footer has no bar.
  const hasFooterBar = wide || (Boolean(footer) && !large);

  return (
    <Page hasHeader hasFooter={hasFooterBar} aboveTabs={large && !isWide} besideSideBar={isWide}>
      <ScreenHeader {...header} title={title} large={large} wide={wide} onBack={onBack ?? leave} />
      <OfflineBanner wide={wide} />
      {scroll ? (
        <ScrollBody ref={scrollRef} wide={wide} onRefresh={onRefresh} refreshing={refreshing}>
          {children}
        </ScrollBody>
      ) : (
        <View style={[layout.fill, !wide && layout.readable]}>{children}</View>
      )}
      {footer && <Footer bare={large}>{footer}</Footer>}
    </Page>
  );
}
