import { useState } from 'react';
import { Button, Card, Row, Stack, Text, toast } from '../../../components/kit';
import { printPage, sharePage } from '../../../services/files';
import { receiptPage } from './receiptPage';

function PageButton({ ride, send, ...button }) {
  const [busy, setBusy] = useState(false);
  async function press() {
    setBusy(true);
    await send(receiptPage(ride)).catch(() => toast.error('That did not work. Try again.'));
    setBusy(false);
  }
  return (
    <Button
      {...button}
      variant="secondary"
      compact
      loading={busy}
      style={{ flexGrow: 1 }}
      onPress={press}
    />
  );
}

/** The receipt's number and who issued it. With `canKeep`, it can be shared and printed. */
export function Issued({ ride, canKeep }) {
  if (!ride.receiptNumber) return null;
  const { name, legalLine } = ride.issuer;
  return (
    <Card title={`Receipt ${ride.receiptNumber}`}>
      <Stack gap={2}>
        <Text variant="strong">{name}</Text>
        {Boolean(legalLine) && <Text variant="small">{legalLine}</Text>}
      </Stack>
      {canKeep && (
        <Row gap="sm" wrap>
          {sharePage && (
            <PageButton ride={ride} send={sharePage} title="Share" icon="share-outline" />
          )}
          <PageButton
            ride={ride}
            send={printPage}
            title={sharePage ? 'Print' : 'Print or save as PDF'}
            icon="print-outline"
          />
        </Row>
      )}
    </Card>
  );
}
