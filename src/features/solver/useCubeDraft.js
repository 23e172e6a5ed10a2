import { useState } from 'react';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { selectSolver } from '../../store/selectors';
import { BLANK_FACELETS } from './entryFaces';

const BLANK_DRAFT = { facelets: BLANK_FACELETS, scramble: null };

const selectDraft = (state) => selectSolver(state).draft;

/** The stored `{ facelets, scramble }` of the net, with an undo history that lasts one launch. */
export const useCubeDraft = () => {
  const dispatch = useDispatch();
  const storedDraft = useSelector(selectDraft);
  const draft = storedDraft ?? BLANK_DRAFT;
  const [history, setHistory] = useState([]);

  // Only a reset or a restore removes the stored draft, and Undo must not bring it back.
  if (storedDraft === null && history.length > 0) setHistory([]);

  const storeDraft = ({ facelets, scramble }) =>
    dispatch({ type: 'solverDraftChanged', facelets, scramble });

  const changeDraft = (nextDraft) => {
    if (nextDraft.facelets === draft.facelets) return;
    setHistory((drafts) => [draft, ...drafts]);
    storeDraft(nextDraft);
  };

  const undoChange = () => {
    const [previousDraft, ...olderDrafts] = history;
    setHistory(olderDrafts);
    storeDraft(previousDraft);
  };

  return { ...draft, changeDraft, undoChange, canUndo: history.length > 0 };
};
