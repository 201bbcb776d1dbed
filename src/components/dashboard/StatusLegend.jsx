import { View } from "react-native";
import { REQUIREMENT_STATUS_LABELS } from "../../lib/labels";
import { styles } from "../../styles/components/dashboard/StatusLegend.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import { getStatusCounts } from "../standards/progressText";
import { REQUIREMENT_STATUS_APPEARANCE } from "../statusAppearance";

/** The count of each status in `progress`, in the colours of its bar. */
export default function StatusLegend({ progress }) {
  return (
    <View style={styles.legend}>
      {getStatusCounts(progress).map(({ status, count }) => {
        const { icon, tone } = REQUIREMENT_STATUS_APPEARANCE[status];
        return (
          <View key={status} style={styles.item}>
            <Icon name={icon} size={16} color={tones[tone].graphic} />
            <AppText variant="secondary" style={styles.text}>
              <AppText variant="label">{count.toLocaleString("en")}</AppText>
              {` ${REQUIREMENT_STATUS_LABELS[status].toLowerCase()}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
