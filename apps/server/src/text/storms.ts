import { arrivalAhead } from '@storm/core/storms/arrival';
import { strengthToCome } from '@storm/core/storms/forecast-impact';
import type { StormImpact } from '@storm/core/storms/impact';
import type { OutlookAnswer } from '@storm/core/storms/outlook-answer';
import type { Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLD_MPH, WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { timelineOf } from '@storm/core/storms/timeline';
import { leadingBands } from '@storm/core/storms/wind-bands';
import type { Reader } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { outlookWords, stormOutlookStrings } from '@storm/strings/storm-outlook';
import {
  chanceBand,
  formatHour,
  impactAnswer,
  passingStrength,
  peakSentence,
  stormMovement,
  stormStrength,
  stormTitle,
  windOutlook,
} from '@storm/strings/storm-wording';
import { sentences, short } from './detail.ts';
import { html, type Html } from './html.ts';

/** When the winds come and go. It sets no deadline: the page has one, in its answer. */
function windLines(impact: StormImpact | null, reader: Reader): string[] {
  const t = stormImpactStrings[reader.language];
  if (!impact || ['distant', 'passed', 'outdated'].includes(impact.phase))
    return [impactAnswer(impact, reader)];
  const toCome = timelineOf(impact, reader.now)
    .filter(({ time }) => Date.parse(time) > reader.now)
    .flatMap((milestone) => {
      const when = formatHour(milestone.time, reader);
      if (milestone.what === 'winds-end') return `${t.mayEnd}: ${when}`;
      if (milestone.what !== 'winds-begin' || milestone.kt === 50) return [];
      return `${(milestone.isForecast ? t.mayBegin : t.notRuledOut)(t.windNames[milestone.kt])}: ${when}`;
    });
  if (!impact.prepareBy) return [impactAnswer(impact, reader), ...toCome];
  if (arrivalAhead(impact)?.mostLikely) return [windOutlook(impact, reader)!];
  return impact.winds[34] ? [...toCome, t.ownTimes, t.canBeEarly] : [t.nearMiss];
}

function chancesLine(impact: StormImpact, { language, now }: Reader): string | false {
  const t = stormImpactStrings[language];
  const [{ chances }, bands] = [impact, leadingBands(impact, now)];
  const listed = WIND_THRESHOLDS_KT.flatMap((kt) => {
    const figure = bands
      ? chanceBand(bands.percent[kt], language)
      : chances?.percent[kt] && `${chances.percent[kt]}%`;
    return figure ? `${WIND_THRESHOLD_MPH[kt]} mph ${figure}` : [];
  });
  const whose = bands ? bands.isShared && t.allStorms : chances?.name;
  return listed.length > 0 && `${t.chances}${whose ? ` (${whose})` : ''}: ${listed.join(', ')}`;
}

/** What the storm will be at the place, and the official chances of its winds there. */
function threatLines(storm: Storm, reader: Reader): (string | false | undefined)[] {
  const t = stormImpactStrings[reader.language];
  const strength = storm.impact && strengthToCome(storm.impact);
  if (!strength) return [peakSentence(storm, reader)];
  return [
    `${t.forecastHere}: ${passingStrength(strength, reader.language)}`,
    chancesLine(storm.impact!, reader),
  ];
}

export function stormParagraph(storm: Storm, reader: Reader): Html {
  const { language } = reader;
  const lines = sentences(
    stormStrength(storm, language),
    stormMovement(storm, language),
    ...threatLines(storm, reader),
    ...windLines(storm.impact ?? null, reader),
  );
  return html`<p><b>${short(stormTitle(storm, language))}.</b> ${lines}</p>`;
}

export function outlookParagraph(answer: OutlookAnswer, reader: Reader): Html {
  const { headline, detail, source } = outlookWords(answer, false, reader);
  return html`<p>
    <b>${stormOutlookStrings[reader.language].outlook}.</b> ${sentences(headline, detail, source)}
  </p>`;
}
