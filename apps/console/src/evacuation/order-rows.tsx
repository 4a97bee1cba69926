import { groupOrders, type ZoneOrder } from '@storm/core/console/order';
import { countyByFips } from '@storm/florida/counties';
import { stormCenterPushStrings } from '@storm/strings/storm-center-pushes';
import type { ReactNode } from 'react';
import { Row, Rows, When } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';

export function OrderRows({ orders }: { orders: ZoneOrder[] }): ReactNode {
  return (
    <Rows empty="Staff have entered no order. Counties may still have issued some.">
      {groupOrders(orders).map((group) => {
        const [{ orderId, countyFips, level, text, author, issuedAt, liftedAt }] = group;
        const zones = group.map(({ zone }) => zone);
        return (
          <Row
            key={`${orderId} ${liftedAt}`}
            title={stormCenterPushStrings.en.zones(countyByFips(countyFips)!.name, zones)}
            tags={
              liftedAt ? (
                <Tag>Lifted</Tag>
              ) : (
                <Tag tone={level === 'mandatory' ? 'emergency' : 'watch'}>{level}</Tag>
              )
            }
          >
            {!liftedAt && <p className="excerpt">{text}</p>}
            <p className="quiet">
              {author}, <When time={issuedAt} /> •{' '}
              {liftedAt ? (
                <>
                  Lifted <When time={liftedAt} />
                </>
              ) : (
                'Stands until it is lifted'
              )}
            </p>
          </Row>
        );
      })}
    </Rows>
  );
}
