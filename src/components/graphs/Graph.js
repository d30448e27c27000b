import { useState } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { toViewPoint } from '../../domain/curvePath.js';
import { useTheme } from '../../hooks/useTheme.js';
import GraphCurve from './GraphCurve.js';
import GraphDragArea from './GraphDragArea.js';
import GraphFrame from './GraphFrame.js';
import GraphTickLabels from './GraphTickLabels.js';

const HANDLE_RADIUS = 6.5;
const NO_LINES = [];
// A lower graph has no room for tick labels below its curve.
const TICK_LABELS_MIN_HEIGHT = 96;

/** Returns the rectangle that holds the curves, between the captions and the tick labels. */
function getPlotArea({ width, height }) {
  const top = Math.min(34, 0.42 * height);
  const bottom = height < TICK_LABELS_MIN_HEIGHT ? 8 : 24;
  return { left: 0, top, width, height: height - top - bottom };
}

/** Draws a `graph` from src/domain/graphs in the colour `tone`. Its handles can be dragged. */
export default function Graph({ graph, tone }) {
  const { title, detail, curves, ticks, guideY, handles = [] } = graph;
  const { colors } = useTheme();
  const [activePath, setActivePath] = useState(null);
  const color = colors[tone];

  function renderHandle(handle, area) {
    const { x, y } = toViewPoint(handle, area);
    const isActive = handle.xAxis.path === activePath;
    return (
      <G key={handle.xAxis.path}>
        <Circle cx={x} cy={y} r={isActive ? 22 : 12} fill={color} opacity={0.16} />
        <Circle
          cx={x}
          cy={y}
          r={HANDLE_RADIUS}
          fill={isActive ? color : colors.display}
          stroke={color}
          strokeWidth={2}
        />
      </G>
    );
  }

  function renderContent(size) {
    const area = getPlotArea(size);
    const guide = toViewPoint({ x: 1, y: guideY }, area);
    return (
      <>
        {guideY !== undefined && (
          <Line x2={guide.x} y1={guide.y} y2={guide.y} stroke={colors.border} opacity={0.6} />
        )}
        {curves.map((curve, index) => (
          <GraphCurve key={index} curve={curve} area={area} color={color} />
        ))}
        {size.height >= TICK_LABELS_MIN_HEIGHT && <GraphTickLabels ticks={ticks} {...size} />}
        {handles.map((handle) => renderHandle(handle, area))}
      </>
    );
  }

  const renderDragArea = (size) =>
    handles.length > 0 && (
      <GraphDragArea handles={handles} area={getPlotArea(size)} onActiveChange={setActivePath} />
    );

  return (
    <GraphFrame
      accessible
      role="img"
      aria-label={[`${title} graph`, detail].filter(Boolean).join(', ')}
      title={title}
      detail={detail}
      columnLines={ticks.map(({ x }) => x)}
      rowLines={NO_LINES}
      renderOverlay={renderDragArea}
    >
      {renderContent}
    </GraphFrame>
  );
}
