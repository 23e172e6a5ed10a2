import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectActiveSession, selectSessionSummaries } from '../../store/solveSelectors';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';
import SessionNameForm from './SessionNameForm';
import SessionRow from './SessionRow';

const TITLE_BY_MODE = {
  list: 'Sessions',
  create: 'New session',
  rename: 'Rename session',
  delete: 'Delete session?',
};

const SessionSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const sessions = useSelector(selectSessionSummaries);
  const activeSession = useSelector(selectActiveSession);
  const [{ mode, editedSession }, setStep] = useState({ mode: 'list' });
  const otherNames = sessions.filter(({ id }) => id !== editedSession?.id).map(({ name }) => name);
  const isList = mode === 'list';

  // A step replaces the focused control, which a screen reader does not report.
  useAnnouncement([!isList && TITLE_BY_MODE[mode]]);

  const showList = () => setStep({ mode: 'list' });

  const handleSelect = (sessionId) => {
    dispatch({ type: 'timerSessionSelected', sessionId });
    onClose();
  };

  const handleCreate = (name) => {
    dispatch({ type: 'timerSessionCreated', name });
    onClose();
  };

  const handleRename = (sessionId, name) => {
    dispatch({ type: 'timerSessionRenamed', sessionId, name });
    showList();
  };

  const handleDelete = (sessionId) => {
    dispatch({ type: 'timerSessionDeleted', sessionId });
    showList();
  };

  return (
    <BottomSheet
      title={TITLE_BY_MODE[mode]}
      onClose={isList ? onClose : showList}
      footer={
        isList && (
          <Button icon="plus" label="New session" onPress={() => setStep({ mode: 'create' })} />
        )
      }
    >
      {isList && (
        <View role="radiogroup" aria-label="Sessions" style={tw`gap-2`}>
          {sessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              isActive={session.id === activeSession.id}
              canDelete={sessions.length > 1}
              onSelect={() => handleSelect(session.id)}
              onRename={() => setStep({ mode: 'rename', editedSession: session })}
              onDelete={() => setStep({ mode: 'delete', editedSession: session })}
            />
          ))}
        </View>
      )}
      {mode === 'create' && (
        <SessionNameForm
          otherNames={otherNames}
          submitLabel="Create"
          onSubmit={handleCreate}
          onCancel={showList}
        />
      )}
      {mode === 'rename' && (
        <SessionNameForm
          initialName={editedSession.name}
          otherNames={otherNames}
          submitLabel="Save"
          onSubmit={(name) => handleRename(editedSession.id, name)}
          onCancel={showList}
        />
      )}
      {mode === 'delete' && (
        <>
          <AppText color="muted">
            {`“${editedSession.name}” holds ${formatCount(editedSession.solveCount, 'solve')}. Deleting it cannot be undone.`}
          </AppText>
          {/* One row, below where the delete icons were, so that a double tap cannot confirm. */}
          <View style={tw`flex-row gap-3`}>
            <Button variant="secondary" label="Cancel" onPress={showList} style={tw`flex-1`} />
            <Button
              variant="danger"
              label="Delete"
              aria-label="Delete session"
              onPress={() => handleDelete(editedSession.id)}
              style={tw`flex-1`}
            />
          </View>
        </>
      )}
    </BottomSheet>
  );
};

export default SessionSheet;
