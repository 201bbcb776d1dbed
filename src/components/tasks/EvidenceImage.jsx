import { useState } from "react";
import { ActivityIndicator, Platform, ScrollView } from "react-native";
import { styles } from "../../styles/components/tasks/EvidenceImage.styles";
import { colors } from "../../styles/theme";
import EmptyState from "../EmptyState";
import ErrorState from "../ErrorState";
import ScrollContent from "../ScrollContent";
import LocalImage from "./LocalImage";
import { useEvidenceUri } from "./useEvidenceUri";

const MAX_ZOOM_SCALE = 5;

/** Fills its parent with the image `evidence`. `fallbackAction` is offered if it cannot be decoded. */
export default function EvidenceImage({ evidence, fallbackAction }) {
  const { uri, error, retryLoad } = useEvidenceUri(evidence);
  const [undecodableUri, setUndecodableUri] = useState(null);

  if (error) {
    return (
      <ScrollContent>
        <ErrorState title="This photo isn't on this phone yet" error={error} onRetry={retryLoad} />
      </ScrollContent>
    );
  }
  if (uri === undecodableUri) {
    return (
      <ScrollContent>
        <EmptyState
          icon="image-broken-variant"
          tone="neutral"
          message="Tickmark can't show this image."
          action={fallbackAction}
        />
      </ScrollContent>
    );
  }
  // Only iOS zooms a ScrollView, so only iOS decodes every pixel. Android zooms in its own viewer.
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      style={styles.backdrop}
      contentContainerStyle={styles.content}
    >
      {uri ? (
        <LocalImage
          accessible
          accessibilityLabel={evidence.fileName}
          uri={uri}
          contentFit="contain"
          allowDownscaling={Platform.OS === "android"}
          onError={() => setUndecodableUri(uri)}
          style={styles.image}
        />
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      )}
    </ScrollView>
  );
}
