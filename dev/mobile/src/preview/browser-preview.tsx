import type { FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DevicePanel } from './device-panel.tsx';
import './browser-preview.css';

const PANEL_WIDTH = 270;
const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PLAIN_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

interface BrowserPreviewProps {
  device: FakeDevice;
  serverUrl: string;
  children: ReactNode;
}

/** Gives the app a phone's safe areas. In a wide window it also has a phone's size and a panel. */
export function BrowserPreview({ device, serverUrl, children }: BrowserPreviewProps): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={frame.height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
          {window.innerWidth - frame.width > PANEL_WIDTH && (
            <DevicePanel device={device} serverUrl={serverUrl} />
          )}
        </SafeAreaFrameContext>
      )}
    </View>
  );
}
