import { useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { BottomPaddingContext, useIsOnline, useRefreshControl } from '../../components';
import type { Course } from '../../hooks/grades';
import type { Assessment, Grid } from '../../services/grades/grid';
import { useTheme } from '../../theme';
import { AssessmentSheet } from './AssessmentSheet';
import { ClassAverage, ColumnHeaders } from './GridHeaders';
import { useGridLayout } from './gridLayout';
import { NameRow, ScoreRow } from './GridRows';
import { ScoreEntrySheet, type EntryStart } from './ScoreEntrySheet';

interface GradeGridProps {
  course: Course;
  grid: Grid;
  onRefresh: () => unknown;
}

/**
 * One vertical scroll view holds the name column beside a horizontal one, and the headers move
 * against its offset. No horizontal offset is read: its origin differs by platform in Arabic.
 */
export function GradeGrid({ course, grid, onRefresh }: GradeGridProps) {
  const { assessments, rows } = grid;
  const { raised } = useTheme();
  const { nameWidth, headerHeight } = useGridLayout();
  const marginBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const isEditable = useIsOnline() && course.can_edit;
  const [entryStart, setEntryStart] = useState<EntryStart>();
  const [openAssessment, setOpenAssessment] = useState<Assessment>();
  const scrollY = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(scrollY.get(), 0) }],
  }));
  const headerStyle = [{ height: headerHeight, zIndex: 1, backgroundColor: raised }, pinnedStyle];

  return (
    <View
      className="flex-1 overflow-hidden rounded-card border border-line bg-card"
      style={{ marginBottom }}
    >
      <Animated.ScrollView
        onScroll={trackScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row">
          <View className="border-e border-line" style={{ width: nameWidth }}>
            <Animated.View style={headerStyle}>
              <ClassAverage grid={grid} />
            </Animated.View>
            {rows.map((row) => (
              <NameRow key={row.id} row={row} assessments={assessments} />
            ))}
          </View>
          <ScrollView horizontal className="flex-1" contentContainerClassName="grow">
            <View className="grow">
              <Animated.View style={headerStyle}>
                <ColumnHeaders grid={grid} onPress={setOpenAssessment} />
              </Animated.View>
              {rows.map((row) => (
                <ScoreRow
                  key={row.id}
                  row={row}
                  assessments={assessments}
                  isEditable={isEditable}
                  onEnterScore={setEntryStart}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </Animated.ScrollView>
      {openAssessment && (
        <AssessmentSheet
          course={course}
          assessment={openAssessment}
          grid={grid}
          onClose={() => setOpenAssessment(undefined)}
        />
      )}
      {entryStart && (
        <ScoreEntrySheet
          key={entryStart.studentId}
          {...entryStart}
          rows={rows}
          onClose={() => setEntryStart(undefined)}
        />
      )}
    </View>
  );
}
