import { actionFor, groupsFor, withAction } from '@storm/core/console/order';
import type { Order, Reading } from '@storm/core/orders/order';
import { describeGroup } from '@storm/strings/order-wording';
import type { ReactNode } from 'react';
import { ACTIONS } from './actions.ts';

const CHOICES = [...ACTIONS, { action: undefined, label: 'Nothing' }];

interface ReadingTableProps {
  order: Order;
  zones: string[];
  reading: Reading;
  onChange: (reading: Reading) => void;
}

/** A row for each group, with what the message tells it. */
export function ReadingTable({ order, zones, reading, onChange }: ReadingTableProps): ReactNode {
  return (
    <div className="reading-table">
      <p aria-hidden>
        <b />
        {CHOICES.map(({ label }) => (
          <span key={label}>{label}</span>
        ))}
      </p>
      {groupsFor(order, zones).map((group) => {
        const name = describeGroup(group).replace(
          /^everyone$/,
          order.area ? 'everyone in the drawn area' : '$&',
        );
        return (
          <div key={name} role="radiogroup" aria-label={name}>
            <b>{name}</b>
            {CHOICES.map(({ action, label }) => (
              <label key={label}>
                <input
                  type="radio"
                  name={name}
                  checked={actionFor(reading, group) === action}
                  onChange={() => onChange(withAction(reading, group, action))}
                />
                <span>{label}</span>
              </label>
            ))}
          </div>
        );
      })}
    </div>
  );
}
