export const timeFaults = {
  project_required: [422, 'Choose a project.'],
  task_required: [422, 'Choose a task.'],
  unknown_project: [422, 'This project does not exist.'],
  unknown_task: [422, 'This task does not belong to the project.'],
  duration_not_positive: [422, 'The duration must be more than 0.'],
  duration_too_long: [422, 'An entry can hold at most 24 hours.'],
  day_too_long: [422, 'A day can hold at most 24 hours. {{free}} is still free on this day.'],
  end_before_start: [422, 'The end must be after the start.'],
  date_too_far: [422, 'The date can be at most one year ahead.'],
  already_clocked_in: [409, 'You are already clocked in.'],
  not_clocked_in: [409, 'You are not clocked in.'],
  no_timer_running: [409, 'No timer is running.'],
} as const;
