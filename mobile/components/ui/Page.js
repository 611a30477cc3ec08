import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme.js';

/** Keeps its content clear of the keyboard, the status bar, a notch and the home bar. */
export function Page({ aboveTabs, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: aboveTabs ? 0 : insets.bottom,
  };
  // Android needs the padding too: drawn edge to edge, its window no longer shrinks by itself.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.edges}>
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
