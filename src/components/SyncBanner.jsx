import { useNavigation, useRoute } from "@react-navigation/native";
import { Pressable } from "react-native";
import { formatLastSynced } from "../lib/format";
import { useSessionState } from "../store/hooks";
import { selectSyncStatus } from "../store/selectors/sync";
import { styles } from "../styles/components/SyncBanner.styles";
import { FIXED_AREA_MAX_FONT_SCALE, mixins, tones } from "../styles/theme";
import AppText from "./AppText";
import { useDelayedFlag } from "./hooks/useDelayedFlag";
import Icon from "./Icon";

// A change that is acknowledged within this delay never shows the banner, so the layout is stable.
const WAITING_DELAY_MS = 3000;

function getSummary({ isOnline, lastSyncedAt, failedCount }) {
  if (!isOnline) {
    const text = lastSyncedAt ? `Offline · ${formatLastSynced(lastSyncedAt)}` : "Offline";
    return { icon: "cloud-off-outline", text };
  }
  if (failedCount > 0) return { icon: "alert-circle-outline", text: "Some changes weren't saved" };
  return { icon: "cloud-upload-outline", text: "Syncing your changes" };
}

/** Reports offline, waiting and refused states, and links to the list of unsent changes. */
export default function SyncBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const syncStatus = useSessionState(selectSyncStatus);
  const { isOnline, waitingCount, failedCount } = syncStatus;
  const isSyncSlow = useDelayedFlag(waitingCount > 0, WAITING_DELAY_MS);
  if (isOnline && failedCount === 0 && !isSyncSlow) return null;

  const tone = failedCount > 0 ? tones.danger : tones.warning;
  const summary = getSummary(syncStatus);
  const counts = [
    failedCount > 0 && `${failedCount} refused`,
    waitingCount > 0 && `${waitingCount} waiting`,
  ]
    .filter(Boolean)
    .join(" · ");
  const isLink = route.name !== "WaitingToSync";
  const textProps = {
    variant: "label",
    color: tone.text,
    maxFontSizeMultiplier: FIXED_AREA_MAX_FONT_SCALE,
  };
  return (
    <Pressable
      role={isLink ? "button" : undefined}
      aria-live="polite"
      disabled={!isLink}
      onPress={() => navigation.navigate("WaitingToSync")}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: tone.background },
        pressed && mixins.pressed,
      ]}
    >
      <Icon name={summary.icon} size={18} color={tone.text} />
      <AppText {...textProps} style={styles.summary}>
        {summary.text}
      </AppText>
      {counts ? (
        <AppText {...textProps} style={styles.counts}>
          {counts}
        </AppText>
      ) : null}
      {isLink && <Icon name="chevron-right" size={18} color={tone.text} />}
    </Pressable>
  );
}
