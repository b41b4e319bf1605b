// What a new screen shows: its code, and a QR code that opens the app's form with it filled in.
import type { PairingManifest } from '@signage/core/device/manifest';
import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { renderSVG } from 'uqr';
import { running } from '../kiosk/release';
import './pairing.css';

type Props = { pairing: PairingManifest };

export function PairingPage({ pairing: { pair_code, pair_url } }: Props): JSX.Element {
  const qr = useMemo(
    () =>
      `data:image/svg+xml,${encodeURIComponent(renderSVG(pair_url, { ecc: 'M', border: 2, blackColor: '#00324b' }))}`,
    [pair_url],
  );
  return (
    <main class="cover pairing">
      <header>
        <h1>Pair this screen</h1>
        <p>It takes a few seconds with the app on your phone.</p>
      </header>
      <div class="pairing-ways">
        <section>
          <h2>Enter this code</h2>
          <p class="pairing-code" data-testid="pair-code">
            {pair_code}
          </p>
          <p>
            In the app, open <b>Screens</b> and tap <b>Pair screen</b>.
          </p>
        </section>
        <section>
          <h2>Or scan</h2>
          <img src={qr} alt="QR code that opens the pair form" />
        </section>
      </div>
      <footer>
        {location.host} · Player {running.version}
      </footer>
    </main>
  );
}
