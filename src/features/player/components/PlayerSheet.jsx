import { LeaveSheet } from './LeaveSheet';
import { LogSheet } from './LogSheet';
import { MoveListSheet } from './MoveListSheet';
import { NoteLoadSheet } from './NoteLoadSheet';

/** Whichever of the Player's sheets is open. */
export function PlayerSheet({ sheet, draft, following, onLog, onClose }) {
  switch (sheet?.name) {
    case 'moves':
      return <MoveListSheet {...following} onClose={onClose} />;
    case 'load':
      return <NoteLoadSheet draft={draft} step={sheet.step} onClose={onClose} />;
    case 'leave':
      return <LeaveSheet draft={draft} onLog={onLog} onClose={onClose} />;
    case 'log':
      return <LogSheet draft={draft} steps={following.steps} onClose={onClose} />;
    default:
      return null;
  }
}
