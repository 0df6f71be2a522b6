import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ListCard from '../../components/ListCard';
import TextButton from '../../components/TextButton';
import CandidateRow from './CandidateRow';

// A whole network fits; a project of 500 devices does not delay the screen.
const COLLAPSED_ROW_COUNT = 20;

const CandidateCard = ({candidates, devices, onSelect}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const namesById = new Map(devices.map(({id, name}) => [id, name]));
  const visibleCandidates = isExpanded
    ? candidates
    : candidates.slice(0, COLLAPSED_ROW_COUNT);

  return (
    candidates.length > 0 && (
      <ListCard>
        {visibleCandidates.map(candidate => (
          <CandidateRow
            key={candidate.device.id}
            candidate={candidate}
            masterName={namesById.get(candidate.device.masterId)}
            onPress={() => onSelect(candidate)}
          />
        ))}
        {visibleCandidates.length < candidates.length && (
          <TextButton
            label={t('linking.showAll', {deviceCount: candidates.length})}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    )
  );
};

export default CandidateCard;
