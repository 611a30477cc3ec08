import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme.js';

/**
 * Keeps its content clear of the keyboard, the status bar, a notch and the home bar. With
 * `hasHeader` or `hasFooter`, that bar's color continues into the inset next to it.
 */
export function Page({ hasHeader, hasFooter, aboveTabs, besideSideBar, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = aboveTabs ? 0 : insets.bottom;
  const safeArea = {
    marginTop: insets.top,
    marginLeft: besideSideBar ? 0 : insets.left,
    marginRight: insets.right,
    marginBottom: hasFooter ? bottomInset : 0,
    paddingBottom: hasFooter ? 0 : bottomInset,
  };
  // Android needs the padding too: drawn edge to edge, its window no longer shrinks by itself.
  return (
    <KeyboardAvoidingView behavior="padding" style={hasHeader ? styles.edges : styles.page}>
      <View role="main" style={[styles.page, safeArea]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  edges: { flex: 1, backgroundColor: colors.card },
  page: { flex: 1, backgroundColor: colors.page },
}));
