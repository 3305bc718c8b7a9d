import { guarded } from '@/areas/accounts';
import { NewRuleScreen } from './NewRuleScreen';
import { RulesScreen } from './RulesScreen';
import { StatementScreen } from './StatementScreen';

export const Commission = guarded('sales.view', StatementScreen);
export const CommissionRules = guarded('commission.manage', RulesScreen);
export const NewCommissionRule = guarded('commission.manage', NewRuleScreen);
