import type { PaymentResult } from '../../standIns/FakeBilling';
import type { StandIns } from '../../standIns/standIns';

import type { DevControl } from './devControl';

export function createBillingControls({ billing }: StandIns): DevControl[] {
  function setReachable(isReachable: boolean): void {
    billing.isReachable = isReachable;
  }

  function setPaymentResult(result: PaymentResult): void {
    billing.paymentResult = result;
  }

  return [
    {
      label: 'Store',
      options: { Reachable: () => setReachable(true), Unreachable: () => setReachable(false) },
    },
    {
      label: 'Next payment',
      options: {
        Paid: () => setPaymentResult('paid'),
        Pending: () => setPaymentResult('pending'),
        Cancelled: () => setPaymentResult('cancelled'),
        Refused: () => setPaymentResult('refused'),
      },
    },
    {
      label: 'Subscription',
      options: {
        'Approve or renew': () => billing.chargeSubscription(),
        Expire: () => billing.expireSubscription(),
      },
    },
  ];
}
