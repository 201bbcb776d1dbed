import { useMemo, useState } from "react";
import { Platform, Share } from "react-native";
import { joinIntoParts } from "../../lib/textParts";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";

// Android passes shared text through a 1 MB binder buffer, as UTF-16 and more than once.
const MAX_PART_LENGTH = Platform.OS === "android" ? 60_000 : Infinity;

/** Passes all of `lines` to the system's share sheet, one part per press if they do not fit in one. */
export default function ShareTextButton({ lines, style }) {
  const parts = useMemo(() => joinIntoParts(lines, MAX_PART_LENGTH), [lines]);
  const [partIndex, setPartIndex] = useState(0);
  const [sharePart] = useAsyncAction(async () => {
    await Share.share({ message: parts[partIndex] });
    setPartIndex((partIndex + 1) % parts.length);
  });
  return (
    <Button
      variant="link"
      icon="share-variant-outline"
      label={parts.length > 1 ? `Share part ${partIndex + 1} of ${parts.length}` : "Share the text"}
      onPress={() => sharePart()}
      style={style}
    />
  );
}
