import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { balanceCourse, formatDifference, monthOf, type DayBalance } from '../../../../domain';
import { useFormat } from '../../../hooks/useFormat';
import { FONTS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { spokenDifference } from './Difference';

const HEIGHT = 112;
const PLOT = { top: 8, bottom: 88, right: 6 };
const LABEL = { size: 12, digitWidth: 7, gap: 6, lineHeight: 14, monthWidth: 34 };

/** The year from 1 January to the end of the current month, so that early in the year the line still has room. */
function Plot({ days, width }: { days: readonly DayBalance[]; width: number }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { muted, card, tones } = usePalette();
  const course = balanceCourse(days);
  const last = course.at(-1);
  if (!last) return null;

  const shown = days.filter(({ date }) => monthOf(date) <= monthOf(last.date));
  const differences = course.map(({ difference }) => difference);
  const [highest, lowest] = [Math.max(0, ...differences), Math.min(0, ...differences)];
  const longestLabel = Math.max(formatDifference(highest).length, formatDifference(lowest).length);
  const left = longestLabel * LABEL.digitWidth + LABEL.gap;
  const x = (daysDone: number): number => left + ((width - left - PLOT.right) * daysDone) / shown.length;
  const y = (seconds: number): number =>
    PLOT.top + (PLOT.bottom - PLOT.top) * (highest === lowest ? 0.5 : (highest - seconds) / (highest - lowest));

  const line = `M${[0, ...differences].map((seconds, n) => `${x(n).toFixed(1)} ${y(seconds).toFixed(1)}`).join('L')}`;
  const levels = [0, ...[highest, lowest].filter((seconds) => Math.abs(y(seconds) - y(0)) >= LABEL.lineHeight)];
  const monthLetters = x(30) - x(0) < LABEL.monthWidth ? 1 : undefined;
  const label = { fontFamily: FONTS.regular, fontSize: LABEL.size, fill: muted };
  const summary = t('balance.course', {
    highest: spokenDifference(highest),
    lowest: spokenDifference(lowest),
    last: spokenDifference(last.difference),
    date: format.date(last.date),
  });
  return (
    <View accessible role="img" aria-label={summary} testID="balance-course">
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${y(0)}Z`} fill={tones.violet.tint} />
        <Line x1={left} x2={width} y1={y(0)} y2={y(0)} stroke={tones.grey.accent} strokeDasharray="2 4" />
        <Path d={line} fill="none" stroke={tones.violet.accent} strokeWidth={2} strokeLinejoin="round" />
        <Circle
          cx={x(course.length)}
          cy={y(last.difference)}
          r={5}
          fill={tones.violet.accent}
          stroke={card}
          strokeWidth={2}
        />
        {levels.map((seconds) => (
          <SvgText key={seconds} {...label} x={left - LABEL.gap} y={y(seconds) + 4} textAnchor="end">
            {formatDifference(seconds)}
          </SvgText>
        ))}
        {shown.map(
          ({ date }, n) =>
            date.endsWith('-15') && (
              <SvgText key={date} {...label} x={x(n)} y={HEIGHT - 3} textAnchor="middle">
                {format.date(date, 'monthShort').slice(0, monthLetters)}
              </SvgText>
            ),
        )}
      </Svg>
    </View>
  );
}

/** How the difference ran, day by day. It keeps its place while the year's entries load. */
export function CourseLine({ days }: { days: readonly DayBalance[] | undefined }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="balance-course-frame"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {days && width > 0 ? <Plot days={days} width={width} /> : null}
    </View>
  );
}
