import { useState } from 'react';
import { UNSET_FACELET, isCubeSolved } from '../../cube/facelets';
import { dimFacelets } from '../../cube/pieces';
import { validateFacelets } from '../../cube/validation';
import { BLANK_FACELETS, ENTRY_ORDER, getFaceAtIndex, isCenterIndex } from './entryFaces';

const getHighlights = (facelets, fault) => {
  const highlightedIndexes = (fault?.faceletIndexes ?? []).filter(
    (index) => !isCenterIndex(index) && facelets[index] !== UNSET_FACELET,
  );
  const isRelevant = ({ faceletIndex }) =>
    isCenterIndex(faceletIndex) || highlightedIndexes.includes(faceletIndex);
  return {
    highlightedIndexes,
    highlightedFacelets:
      highlightedIndexes.length > 0 ? dimFacelets(facelets, isRelevant) : facelets,
  };
};

/** Returns, in entry order, the faces with a highlighted facelet, or else with an unset one. */
const getFaultyFaces = (facelets, fault) => {
  const { highlightedIndexes } = getHighlights(facelets, fault);
  const indexes = highlightedIndexes.length > 0 ? highlightedIndexes : fault.faceletIndexes;
  return ENTRY_ORDER.filter((face) => indexes.some((index) => getFaceAtIndex(index) === face));
};

/**
 * Validates and repairs the draft. It reports nothing until `checkEntry()` is called. A failed
 * check calls `onFault(faces)`; `fault` then follows every edit until the net is valid or cleared.
 */
export const useEntryCheck = ({ facelets, changeDraft }, onFault) => {
  // The last outcome: `{ status, facelets }`, with status `invalid`, `solved` or `repaired`.
  const [outcome, setOutcome] = useState(null);
  const [isSheetRequested, setIsSheetRequested] = useState(false);

  const fault = outcome?.status === 'invalid' ? validateFacelets(facelets) : null;
  const isEdited = outcome !== null && outcome.facelets !== facelets;
  if (isEdited && (!fault || facelets === BLANK_FACELETS)) setOutcome(null);

  /** Returns true when the draft is valid and needs solving. */
  const checkEntry = () => {
    const currentFault = validateFacelets(facelets);
    if (!currentFault && !isCubeSolved(facelets)) return true;
    setOutcome({ status: currentFault ? 'invalid' : 'solved', facelets });
    setIsSheetRequested(true);
    if (currentFault) onFault(getFaultyFaces(facelets, currentFault));
    return false;
  };

  const applyRepair = (repair) => {
    changeDraft({ facelets: repair.facelets });
    setOutcome({ status: 'repaired', facelets: repair.facelets });
  };

  return {
    fault,
    ...getHighlights(facelets, fault),
    isSheetOpen: isSheetRequested && fault !== null,
    isAlreadySolved: outcome?.status === 'solved',
    isRepaired: outcome?.status === 'repaired',
    checkEntry,
    applyRepair,
    closeSheet: () => setIsSheetRequested(false),
  };
};
