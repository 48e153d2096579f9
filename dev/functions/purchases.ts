import type { PurchaseVerifier } from '@/functions/src/billing/verifier';
import type { StandIn } from './standIn';

export const purchasesStandIn: StandIn<PurchaseVerifier> = () => ({ service: undefined, feature: {} });
