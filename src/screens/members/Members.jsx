import { useState } from "react";
import { View } from "react-native";
import ConfirmEmailPrompt from "../../components/accounts/ConfirmEmailPrompt";
import CardRow from "../../components/CardRow";
import EmptyState from "../../components/EmptyState";
import FloatingButton from "../../components/FloatingButton";
import Header from "../../components/Header";
import List from "../../components/List";
import FormerAssigneeRow from "../../components/members/FormerAssigneeRow";
import { createMemberItems } from "../../components/members/memberItems";
import MemberRow from "../../components/members/MemberRow";
import SentInviteRow from "../../components/members/SentInviteRow";
import OrganisationGate from "../../components/OrganisationGate";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import SectionHeader from "../../components/SectionHeader";
import { useAuthState, useSessionState } from "../../store/hooks";
import { selectFormerAssignees } from "../../store/selectors/members";
import {
  selectActiveMembers,
  selectCan,
  selectSentInvites,
} from "../../store/selectors/organisations";
import { styles } from "../../styles/screens/members/Members.styles";

// A shorter list fits on about one screen.
const MIN_SEARCHABLE_COUNT = 10;

function renderRowContent({ type, record }, onOpenDialog) {
  if (type === "invite") return <SentInviteRow invite={record} onOpenDialog={onOpenDialog} />;
  const Row = type === "member" ? MemberRow : FormerAssigneeRow;
  return <Row member={record} onOpenDialog={onOpenDialog} />;
}

export default function Members({ navigation }) {
  const members = useSessionState(selectActiveMembers);
  const invites = useSessionState(selectSentInvites);
  const formerAssignees = useSessionState(selectFormerAssignees);
  const canManageMembers = useSessionState((state) => selectCan(state, "manage_members"));
  const isEmailVerified = useAuthState((state) => state.user.emailVerified);
  // The screen holds the dialog, because rows are recycled and leave the list when changed.
  const [dialog, setDialog] = useState(null);
  const [query, setQuery] = useState("");
  const items = createMemberItems({ formerAssignees, invites, members }, query);
  const recordCount = members.length + invites.length;

  function renderItem({ item, index }) {
    if (item.type === "heading") {
      return (
        <SectionHeader
          title={item.title}
          detail={String(item.count)}
          style={[styles.heading, index > 0 && styles.laterHeading]}
        />
      );
    }
    return (
      <CardRow isFirst={item.isFirst} isLast={item.isLast}>
        {renderRowContent(item, (Component, props) => setDialog({ Component, props }))}
      </CardRow>
    );
  }

  return (
    <Screen header={<Header title="Members" />}>
      <OrganisationGate>
        {(recordCount >= MIN_SEARCHABLE_COUNT || query !== "") && (
          <View style={styles.search}>
            <SearchField
              value={query}
              onChange={setQuery}
              placeholder="Find a name, email or role"
            />
          </View>
        )}
        <List
          data={items}
          renderItem={renderItem}
          scrollResetKey={query}
          hasFloatingButton={canManageMembers}
          ListHeaderComponent={
            canManageMembers && !isEmailVerified ? (
              <View style={styles.prompt}>
                <ConfirmEmailPrompt />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="Nobody matches"
              message="Try another name, email address or role."
              action={{ label: "Show everyone", variant: "secondary", onPress: () => setQuery("") }}
            />
          }
          ListFooterComponent={
            recordCount === 1 ? (
              <EmptyState
                icon="account-multiple-plus-outline"
                message="Invite a colleague or a consultant, so that someone else can review each task."
              />
            ) : null
          }
        />
        {canManageMembers && (
          <FloatingButton
            label="Invite"
            icon="account-plus-outline"
            onPress={() => navigation.navigate("InviteForm")}
          />
        )}
      </OrganisationGate>
      {dialog && <dialog.Component {...dialog.props} onDismiss={() => setDialog(null)} />}
    </Screen>
  );
}
