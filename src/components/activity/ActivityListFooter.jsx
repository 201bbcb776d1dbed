import { ActivityIndicator, View } from "react-native";
import { getErrorMessage } from "../../lib/errorMessages";
import { styles } from "../../styles/components/activity/ActivityListFooter.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Callout from "../Callout";
import { useAsyncAction } from "../hooks/useAsyncAction";

/** The end of the loaded entries: more on the way, the `error` of the next page, or the start. */
export default function ActivityListFooter({ hasMore, error, onRetry }) {
  const [retry, isRetrying] = useAsyncAction(onRetry);

  function renderContent() {
    if (error) {
      return (
        <Callout
          icon="cloud-alert-outline"
          title="Earlier activity didn't load"
          message={getErrorMessage(error)}
          action={{ label: "Retry", icon: "refresh", isBusy: isRetrying, onPress: () => retry() }}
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
