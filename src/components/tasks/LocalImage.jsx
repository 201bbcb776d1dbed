import { Image } from "expo-image";

/**
 * The image in the local file `uri`. It bypasses expo-image's disk cache, whose copies would persist
 * after a sign-out or a loss of access. Takes Image's props.
 */
export default function LocalImage({ uri, ...imageProps }) {
  return <Image source={{ uri }} cachePolicy="memory" {...imageProps} />;
}
