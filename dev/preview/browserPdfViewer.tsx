import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { yieldToEventLoop } from '@/engine/scheduling';
import type { EngineServices } from '@/services';
import type { PdfViewer, PdfViewerProps } from '@/services/pdfViewer';
import { resolveCachePath } from '@/storage/paths';
import { spacing } from '@/theme';
import { createId } from '@/utils/createId';

/** An A4 page at 200 dpi, the highest density that an export has. */
const PAGE_PIXEL_WIDTH = 1654;
const MAX_SCALE = 4;

interface RenderedPage {
  uri: string;
  aspectRatio: number;
}

async function renderPages(
  { fileSystem, pdfRasterizer }: EngineServices,
  path: string,
  signal: AbortSignal,
  onPage: (page: RenderedPage) => void,
): Promise<void> {
  const { pageSizes } = await pdfRasterizer.getPdfInfo(path, null);
  for (const [pageIndex, size] of pageSizes.entries()) {
    if (!size) {
      throw new Error(`pageIndex ${pageIndex} of ${path} is unreadable`);
    }
    const aspectRatio = size.width / size.height;
    const outputPath = resolveCachePath(fileSystem, `${createId()}.jpg`);
    await pdfRasterizer.renderPdfPage({
      path,
      password: null,
      pageIndex,
      pixelSize: {
        width: PAGE_PIXEL_WIDTH,
        height: Math.round(PAGE_PIXEL_WIDTH / aspectRatio),
      },
      outputPath,
    });
    const uri = fileSystem.getFileUri(outputPath);
    await fileSystem.removePath(outputPath);
    await yieldToEventLoop(signal);
    onPage({ uri, aspectRatio });
  }
}

/** Shows PDFium's rendering of each page. Buttons stand in for the phone's pinch. */
export function createBrowserPdfViewer(services: EngineServices): PdfViewer {
  return function BrowserPdfViewer({
    path,
    onLoad,
    onError,
  }: PdfViewerProps): ReactNode {
    const [pages, setPages] = useState<RenderedPage[]>([]);
    const [scale, setScale] = useState(1);

    const loadPages = useEffectEvent((signal: AbortSignal) =>
      renderPages(services, path, signal, page => {
        setPages(previousPages => [...previousPages, page]);
        onLoad();
      }).catch(error => !signal.aborted && onError(error)),
    );

    useEffect(() => {
      const controller = new AbortController();
      void loadPages(controller.signal);
      return () => controller.abort();
    }, []);

    return (
      <View style={styles.viewer}>
        <ScrollView
          horizontal
          contentContainerStyle={{ width: `${scale * 100}%` }}
        >
          <ScrollView contentContainerStyle={styles.pages}>
            {pages.map(({ uri, aspectRatio }) => (
              <Image
                key={uri}
                testID="pdf-page"
                source={{ uri }}
                style={{ aspectRatio }}
              />
            ))}
          </ScrollView>
        </ScrollView>
        <Card isPadded={false} style={styles.zoomButtons}>
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            disabled={scale === MAX_SCALE}
            onPress={() => setScale(scale + 1)}
          />
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            disabled={scale === 1}
            onPress={() => setScale(scale - 1)}
          />
        </Card>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  pages: { padding: spacing.sm, gap: spacing.sm },
  zoomButtons: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
});
