import CompareScreen from './compare/CompareScreen';
import RecordScreen from './records/RecordScreen';
import RecordsScreen from './records/RecordsScreen';
import CommissionScreen from './wizard/CommissionScreen';

export const commissioningScreens = {
  Compare: CompareScreen,
  Commission: CommissionScreen,
  Records: RecordsScreen,
  Record: RecordScreen,
};
