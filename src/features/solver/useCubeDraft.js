import { useState } from 'react';
import { useSelector, useStore } from '../../contexts/StoreContext';
import { replaceFacelets } from '../../cube/faceletEdits';
import { selectSolver } from '../../store/selectors';
import { BLANK_FACELETS } from './entryFaces';

const BLANK_DRAFT = { facelets: BLANK_FACELETS, scramble: null };

const selectDraft = (state) => selectSolver(state).draft;

/** The stored `{ facelets, scramble }` of the net, with an undo history that lasts one launch. */
export const useCubeDraft = () => {
  const { dispatch, getState } = useStore();
  const storedDraft = useSelector(selectDraft);
  const draft = storedDraft ?? BLANK_DRAFT;
  const [history, setHistory] = useState([]);

  // Only a reset or a restore removes the stored draft, and Undo must not bring it back.
  if (storedDraft === null && history.length > 0) setHistory([]);

  const storeDraft = ({ facelets, scramble }) =>
    dispatch({ type: 'solverDraftChanged', facelets, scramble });

  // Reading the store keeps the edit functions stable, so unchanged facelet buttons stay memoized.
  const getLatestDraft = () => selectDraft(getState()) ?? BLANK_DRAFT;

  const changeDraft = (nextDraft) => {
    const latestDraft = getLatestDraft();
    if (nextDraft.facelets === latestDraft.facelets) return;
    setHistory((drafts) => [latestDraft, ...drafts]);
    storeDraft(nextDraft);
  };

  const paintFacelet = (faceletIndex, color) =>
    changeDraft({ facelets: replaceFacelets(getLatestDraft().facelets, faceletIndex, color) });

  const undoChange = () => {
    const [previousDraft, ...olderDrafts] = history;
    setHistory(olderDrafts);
    storeDraft(previousDraft);
  };

  return { ...draft, changeDraft, paintFacelet, undoChange, canUndo: history.length > 0 };
};
