import {useTranslation} from 'react-i18next';

import {findPlanDifferences} from '../../../domain/nodeTable';
import CheckRow from '../../components/CheckRow';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';

/** What the master holds against its network in the linked project. */
const PlanComparison = ({projectName, nodes, plannedSlaves, getName}) => {
  const {t} = useTranslation();
  const differences = findPlanDifferences(nodes, plannedSlaves);
  const count = differences.length;

  return (
    <>
      <SectionHeader
        title={t('network.plan.title', {name: projectName})}
        detail={count > 0 && t('network.plan.differenceCount', {count})}
      />
      <ListCard>
        {count === 0 && (
          <CheckRow state="passed" label={t('network.plan.matches')} />
        )}
        {differences.map(({kind, serial, plannedSlave, deviceAddress}) => (
          <ListRow
            key={plannedSlave?.id ?? serial}
            leading={<Icon name="warning" tone="warning" />}
            title={plannedSlave?.name ?? getName(serial)}
            subtitle={t(`network.plan.${kind}`, {
              deviceAddress,
              plannedAddress: plannedSlave?.nodeAddress,
            })}
          />
        ))}
      </ListCard>
    </>
  );
};

export default PlanComparison;
