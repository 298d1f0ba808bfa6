import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../pdfViewer';
import { convertPathToUri, encodePath } from './fileUri';

const FIT_WIDTH = 0;

/**
 * A tapped link only calls `onPressLink`, so none is opened. The native props
 * are constant, because Android reloads the document whenever one changes.
 */
export function PdfViewer({
  path,
  onLoad,
  onError,
}: PdfViewerProps): ReactNode {
  // The library percent-decodes the URI in JavaScript, and on iOS once more natively.
  const uri = convertPathToUri(Platform.OS === 'ios' ? encodePath(path) : path);
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => onLoad()}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
