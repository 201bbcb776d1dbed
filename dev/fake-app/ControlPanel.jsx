import { useState } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";

import AppText from "../../src/components/AppText";
import FilterChips from "../../src/components/FilterChips";
import Icon from "../../src/components/Icon";
import { DEMO_PASSWORD, PEOPLE } from "../demo/people";
import { REFUSAL_STATUSES } from "../fake-api/connection";
import { styles } from "./ControlPanel.styles";

const NETWORK_OPTIONS = [
  { value: "online", label: "Online" },
  { value: "slow", label: "Slow" },
  { value: "offline", label: "Offline" },
];

const REFUSAL_OPTIONS = [
  { value: null, label: "None" },
  ...REFUSAL_STATUSES.map((status) => ({ value: status, label: String(status) })),
];

const DEMO_EMAILS = [PEOPLE.owner, PEOPLE.consultant, PEOPLE.auditor, PEOPLE.member]
  .map(({ email }) => email)
  .join(", ");

function getNetworkMode({ isOffline, isSlow }) {
  if (isOffline) return "offline";
  return isSlow ? "slow" : "online";
}

/** The fake API's switches, demo logins and latest emailed code. */
export default function ControlPanel({ switches, mailbox }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const networkMode = useStore(switches, getNetworkMode);
  const refusalStatus = useStore(switches, (state) => state.refusalStatus);
  const latestMessage = useStore(mailbox, (state) => state.messages.at(-1));

  const setNetworkMode = (mode) =>
    switches.setState({ isSlow: mode === "slow", isOffline: mode === "offline" });

  return (
    <SafeAreaView edges={["bottom"]} style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.summaryText}>
          <AppText variant="label">
            Fake API: {networkMode}
            {refusalStatus && `, refusing with ${refusalStatus}`}
          </AppText>
          {latestMessage && (
            <AppText variant="label" numberOfLines={1}>
              Code {latestMessage.code} sent to {latestMessage.to}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? "chevron-down" : "chevron-up"} />
      </Pressable>
      {isExpanded && (
        <View style={styles.controls}>
          <AppText variant="label">Network</AppText>
          <FilterChips
            label="Network"
            options={NETWORK_OPTIONS}
            value={networkMode}
            onChange={setNetworkMode}
          />
          <AppText variant="label">Refusal (403 and 413 apply to writes only)</AppText>
          <FilterChips
            label="Refusal"
            options={REFUSAL_OPTIONS}
            value={refusalStatus}
            onChange={(status) => switches.setState({ refusalStatus: status })}
          />
          <AppText selectable variant="label">
            Logins: {DEMO_EMAILS}. Password: {DEMO_PASSWORD}
          </AppText>
        </View>
      )}
    </SafeAreaView>
  );
}
