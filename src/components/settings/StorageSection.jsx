import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { ignoreFailure } from "../../lib/async";
import { formatCount, formatFileSize } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectUnsentCount } from "../../store/selectors/sync";
import SectionHeader from "../SectionHeader";
import CacheLimitDialog from "./CacheLimitDialog";
import ClearCacheDialog from "./ClearCacheDialog";
import SettingsRow from "./SettingsRow";

function formatCacheSize({ recordBytes, fileBytes }) {
  return `${formatFileSize(recordBytes)} of records · ${formatFileSize(fileBytes)} of files`;
}

/** The device's storage: the count of unsent changes, and the cache's size and limit. */
export default function StorageSection() {
  const navigation = useNavigation();
  const { measureCache } = useActions();
  const unsentCount = useSessionState(selectUnsentCount);
  const limitBytes = useSessionState((state) => state.preferences.fileCacheLimitBytes);
  const isLoaded = useSessionState((state) => state.replica.isLoaded);
  const [openDialog, setOpenDialog] = useState(null);
  const [cacheSize, setCacheSize] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  // Either dialog changes the size, and so does the pull that follows a clear.
  useEffect(() => {
    if (openDialog === null) ignoreFailure(measureCache().then(setCacheSize));
  }, [measureCache, openDialog, isLoaded]);

  return (
    <>
      <SectionHeader
        title="This phone"
        detail={
          cacheSize && `Cache: ${formatFileSize(cacheSize.recordBytes + cacheSize.fileBytes)}`
        }
      />
      <View>
        <SettingsRow
          isFirst
          icon="cloud-sync-outline"
          title="Waiting to sync"
          subtitle={
            unsentCount > 0 ? formatCount(unsentCount, "unsent change") : "Everything has been sent"
          }
          hasChevron
          onPress={() => navigation.navigate("WaitingToSync")}
        />
        <SettingsRow
          icon="database-outline"
          title="Cache limit"
          subtitle={`Up to ${formatFileSize(limitBytes)} of files`}
          onPress={() => setOpenDialog("limit")}
        />
        <SettingsRow
          isLast
          icon="broom"
          title="Clear cache"
          subtitle={cacheSize && formatCacheSize(cacheSize)}
          onPress={() => setOpenDialog("clear")}
        />
      </View>
      {openDialog === "limit" && (
        <CacheLimitDialog limitBytes={limitBytes} onDismiss={closeDialog} />
      )}
      {openDialog === "clear" && <ClearCacheDialog onDismiss={closeDialog} />}
    </>
  );
}
