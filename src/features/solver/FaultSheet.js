import { useEffect, useState } from 'react';
import { View } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import CubeNet from '../../components/CubeNet';
import Notice from '../../components/Notice';
import { findRepair } from '../../cube/repair';
import { useIsCompact } from '../../hooks/useIsCompact';
import { tw } from '../../utils/tw';
import { describeFault, describeRepair } from './faultMessages';

const COMPACT_NET_WIDTH = 200;
const REGULAR_NET_WIDTH = 288;

/** Searches in an idle period, so that the fault is on screen first. */
const useRepair = (facelets) => {
  const [repair, setRepair] = useState(null);

  useEffect(() => {
    const requestId = requestIdleCallback(() => setRepair(findRepair(facelets)));
    return () => cancelIdleCallback(requestId);
  }, [facelets]);

  return repair;
};

/** Explains `fault`, and offers the repair when there is exactly one. */
const FaultSheet = ({ fault, facelets, highlightedFacelets, onRepair, onClose }) => {
  const repair = useRepair(facelets);
  const netWidth = useIsCompact() ? COMPACT_NET_WIDTH : REGULAR_NET_WIDTH;

  const footer = (
    <View style={tw`flex-row gap-2`}>
      <Button
        label="Edit stickers"
        variant={repair ? 'secondary' : 'primary'}
        onPress={onClose}
        style={tw`grow`}
      />
      {repair && (
        <Button label="Fix" icon="auto-fix" onPress={() => onRepair(repair)} style={tw`grow`} />
      )}
    </View>
  );

  return (
    <BottomSheet title="Check your cube" onClose={onClose} footer={footer}>
      <Notice isAlert tone="danger" {...describeFault(fault, facelets)} />
      {repair && <Notice tone="primary" message={describeRepair(repair)} />}
      <View style={tw`items-center`}>
        <CubeNet facelets={highlightedFacelets} width={netWidth} />
      </View>
    </BottomSheet>
  );
};

export default FaultSheet;
