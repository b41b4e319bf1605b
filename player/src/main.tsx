// Starts the player, and starts it again if it crashes.
import { type ComponentChild, render } from 'preact';
import { openDatabase } from './cache/database';
import { takeOverDisplay } from './kiosk/display';
import { keepUpToDate } from './kiosk/release';
import { restartAfterCrash, takeCrash } from './kiosk/restart';
import { deviceToken } from './pairing/register';
import { Player } from './player';
import { NoticeScreen, PlayerScreen, UnreachableScreen } from './PlayerScreen';
import { reasonOf } from './sync/faults';
import './theme.css';

const show = (view: ComponentChild): void => render(view, document.body);

function draw(player: Player): void {
  try {
    show(<PlayerScreen player={player} />);
  } catch (error) {
    // Content is drawn behind its own guards, so this is the player's, and its tree is now unsound.
    restartAfterCrash(reasonOf(error));
  }
}

async function start(): Promise<void> {
  const db = await openDatabase(() => restartAfterCrash('the browser closed its storage'));
  const token = await deviceToken(db, () => show(<UnreachableScreen />));
  const player = await Player.open(db, token, draw);
  const onError = (error: unknown): void => player.noteCrash(`Player error: ${reasonOf(error)}`);
  // Without an `error`, it is a mere notice from the browser.
  addEventListener('error', ({ error }) => error && onError(error));
  addEventListener('unhandledrejection', ({ reason }) => onError(reason));
  const crash = takeCrash();
  if (crash) player.noteCrash(`The player restarted itself: ${crash}`);
  player.start();
}

takeOverDisplay();
keepUpToDate();
start().catch((error) => {
  show(<NoticeScreen caption="The player cannot start" note={reasonOf(error)} />);
  restartAfterCrash(reasonOf(error));
});
