import type { ListedOrder } from '@storm/core/console/order';
import { kindOf } from '@storm/core/orders/summary';
import { countyNamed } from '@storm/florida/counties';
import { describeReading } from '@storm/strings/order-wording';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { ACTIONS } from '../inbox/actions.ts';
import { Row, Rows, When } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';
import { unbroken } from '../ui/unbroken.tsx';

export function OrderRows({ orders }: { orders: ListedOrder[] }): ReactNode {
  return (
    <Rows empty="No order is known. Counties may still have issued some.">
      {orders.map(({ order, directives, author }) => {
        const kind = ACTIONS.find(({ action }) => action === kindOf({ ...order, directives }));
        const isLift = kind?.action === 'lift';
        return (
          <Row
            key={order.id}
            title={order.counties.map((name) => `${name} County`).join(', ')}
            tags={kind && <Tag tone={kind.tone}>{kind.label}</Tag>}
            actions={
              !isLift &&
              order.counties.map((name) => (
                <Link
                  key={name}
                  className="button"
                  href={`/evacuation?county=${countyNamed(name)?.fips}&do=lift`}
                  aria-label={`Lift in ${name} County`}
                >
                  {order.counties.length > 1 ? `Lift in ${name}` : 'Lift'}
                </Link>
              ))
            }
          >
            <p>{describeReading({ directives })}</p>
            {order.text && (
              <p className="excerpt written quiet">{unbroken(order.text.replace(/\n+/g, '\n'))}</p>
            )}
            <p className="quiet">
              {author ? `${isLift ? 'Lifted' : 'Entered'} by ${author}` : order.sender},{' '}
              <When time={order.issuedAt} />
            </p>
          </Row>
        );
      })}
    </Rows>
  );
}
