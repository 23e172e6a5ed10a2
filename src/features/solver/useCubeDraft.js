import { useState } from 'react';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { selectSolver } from '../../store/selectors';
import { BLANK_FACELETS } from './entryFaces';

const BLANK_DRAFT = { facelets: BLANK_FACELETS, scramble: null };

const selectDraft = (state) => selectSolver(state).draft ?? BLANK_DRAFT;

/** The stored `{ facelets, scramble }` of the net, with an undo history that lasts one launch. */
export const useCubeDraft = () => {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const [history, setHistory] = useState([]);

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
