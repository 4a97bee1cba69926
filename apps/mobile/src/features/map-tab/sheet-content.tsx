import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import { AlertSheet } from '@/features/alert-detail/alert-sheet.tsx';
import { CellSheet } from '@/features/cells/cell-sheet.tsx';
import { EvacuationSheet } from '@/features/evacuation/map/sheets.tsx';
import { ForecastContent } from '@/features/forecast/forecast-content.tsx';
import { StrikeSheet } from '@/features/lightning/strike-sheet.tsx';
import type { OpenSheet } from '@/features/map-state/selection.ts';
import { GaugeSheet } from '@/features/water/gauge-sheet.tsx';
import { KeySheet } from './key-sheet.tsx';
import { LayersSheet } from './layers-sheet.tsx';
import { PlacesSheet } from './places-sheet.tsx';
import { PointSheet } from './point-sheet.tsx';

export function SheetContent({ sheet }: { sheet: OpenSheet }): ReactNode {
  const place = useActivePlace();
  switch (sheet.kind) {
    case 'forecast':
      return place && <ForecastContent place={place} />;
    case 'key':
      return <KeySheet />;
    case 'gauge':
      return <GaugeSheet id={sheet.id} />;
    case 'layers':
      return <LayersSheet />;
    case 'places':
      return <PlacesSheet />;
    case 'point':
      return <PointSheet point={sheet.point} />;
    case 'cell':
      return <CellSheet selection={sheet} />;
    case 'strike':
      return <StrikeSheet selection={sheet} />;
    case 'shelter':
    case 'route':
    case 'zone':
    case 'surge':
      return <EvacuationSheet selection={sheet} />;
    case 'alert':
      return <AlertSheet selection={sheet} />;
  }
}
