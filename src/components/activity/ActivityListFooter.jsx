import { ActivityIndicator, View } from "react-native";
import { getErrorMessage } from "../../lib/errorMessages";
import { styles } from "../../styles/components/activity/ActivityListFooter.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Callout from "../Callout";
import { useAsyncAction } from "../hooks/useAsyncAction";

/** After the loaded entries: a spinner while `hasMore`, the next page's `error`, or the end. */
export default function ActivityListFooter({ hasMore, error, onRetry }) {
  const [retryPage, isRetrying] = useAsyncAction(onRetry);

  function renderContent() {
    if (error) {
      return (
        <Callout
          icon="cloud-alert-outline"
          title="Earlier activity didn't load"
          message={getErrorMessage(error)}
          action={{
            label: "Retry",
            icon: "refresh",
            isBusy: isRetrying,
            onPress: () => retryPage(),
          }}
        />
      );
    }
    if (hasMore) {
      return <ActivityIndicator aria-label="Loading earlier activity" color={colors.accent} />;
    }
    return (
      <AppText variant="secondary" style={styles.text}>
        This is where the log begins.
      </AppText>
    );
  }

  return <View style={styles.footer}>{renderContent()}</View>;
}
