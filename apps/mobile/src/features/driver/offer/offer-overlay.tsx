import { noop } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/adapters.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { Overlay } from '../../../ui/overlay.tsx';
import { ThemeProvider } from '../../../ui/theme.tsx';
import { COLORS } from '../../../ui/tokens.ts';
import { OfferButtons } from './offer-buttons.tsx';
import { OfferChips } from './offer-chips.tsx';
import { OfferDetails } from './offer-details.tsx';
import { OfferHeader } from './offer-header.tsx';
import { OfferMap } from './offer-map.tsx';
import { useDisplayedOffer } from './use-displayed-offer.ts';

/** Displays the offer's details without scrolling, at the cost of map height. */
const MAX_SHEET_FRACTION = 0.84;

/** Android's back button is ignored, so that it cannot decline an offer by accident. */
function DarkOverlay({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <Overlay onRequestClose={noop}>
        <Column
          role="dialog"
          aria-label={t('driver.offer.title')}
          flex={1}
          tabIndex={-1}
          style={styles.dialog}
        >
          {children}
        </Column>
      </Overlay>
    </ThemeProvider>
  );
}

/** An overlay instead of a route, so that it covers any screen or open sheet and changes neither. */
export function OfferOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const { feedback } = useAdapters();
  const { entry, pendingOffers, selectOffer } = useDisplayedOffer();
  const [sheetHeight, setSheetHeight] = useState(0);
  const newestOffer = pendingOffers.at(-1);

  useEffect(() => (newestOffer ? feedback.startOfferAlert() : undefined), [feedback, newestOffer]);

  if (!entry) {
    return null;
  }
  const { offer, status } = entry;
  return (
    <DarkOverlay>
      <OfferMap offer={offer} sheetHeight={sheetHeight} />
      {status === 'taken' ? (
        <MapSheet
          header={
            <EmptyState
              illustration="noDriver"
              title={t('driver.offer.takenTitle')}
              message={t('driver.offer.takenMessage')}
              isCompact
            />
          }
          footer={
            <Button
              label={t('common.actions.continue')}
              variant="secondary"
              onPress={() => selectOffer(null)}
            />
          }
          onHeightChange={setSheetHeight}
        />
      ) : (
        <MapSheet
          key={offer.orderId}
          header={
            <>
              {pendingOffers.length > 1 && (
                <OfferChips
                  offers={pendingOffers}
                  selectedOrderId={offer.orderId}
                  onSelect={selectOffer}
                />
              )}
              <OfferHeader offer={offer} />
            </>
          }
          footer={<OfferButtons orderId={offer.orderId} />}
          maxHeightFraction={MAX_SHEET_FRACTION}
          onHeightChange={setSheetHeight}
        >
          <OfferDetails offer={offer} />
        </MapSheet>
      )}
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { backgroundColor: COLORS.dark.mapLand, outlineStyle: 'solid', outlineWidth: 0 },
});
