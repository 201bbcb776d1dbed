import { View } from "react-native";
import { styles } from "../../styles/components/tasks/EvidenceThumbnail.styles";
import LocalImage from "./LocalImage";
import { useEvidenceUri } from "./useEvidenceUri";

/** The picture of an image `evidence`, drawn over `children`, which remain until it has loaded. */
export default function EvidenceThumbnail({ evidence, children }) {
  const { uri } = useEvidenceUri(evidence);
  return (
    <View aria-hidden>
      {children}
      {uri && <LocalImage uri={uri} recyclingKey={evidence.id} style={styles.image} />}
    </View>
  );
}
