export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { CardHeading } from './CardHeading';
export { DateTile } from './DateTile';
export { DecisionButtons } from './DecisionButtons';
export { FilterChip, FilterChipRow } from './FilterChip';
export { FilterMenu } from './FilterMenu';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Input } from './Input';
export { Intro } from './Intro';
export { Divider, Row, Stack } from './Layout';
export { MapCard, MapPin } from './MapCard';
export { Pill } from './Pill';
export { ProgressSegments } from './ProgressSegments';
export { SearchField } from './SearchField';
export { Section } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { StatTile } from './StatTile';
export { Text } from './Text';
export { Touchable } from './Touchable';

export { SegmentedField, SelectField, SwitchField } from './forms/choiceFields';
export { DateRangeFields } from './forms/DateRangeFields';
export { DateField, TimeField } from './forms/dateTimeFields';
export { Field } from './forms/Field';
export { Form, FormSheet, SubmitButton } from './forms/Form';
export { FormLoader } from './forms/FormLoader';
export { EmailField, NumberField, PasswordField, PhoneField, TextField } from './forms/textFields';
export { ReasonSheet } from './forms/ReasonSheet';
export { useAppForm } from './forms/useAppForm';

export { ListCard } from './lists/ListCard';
export { ListItem } from './lists/ListItem';
export { SwitchItem } from './lists/SwitchItem';
export { VirtualList } from './lists/VirtualList';

export { ActionSheet } from './overlays/ActionSheet';
export { useConfirm, useHideToast, useToast } from './overlays/overlayContexts';
export { TopLayer } from './overlays/layers';
export { OverlayProvider } from './overlays/OverlayProvider';
export { SelectSheet } from './overlays/SelectSheet';
export { Sheet } from './overlays/Sheet';
export { useRunAction } from './overlays/useRunAction';

export { Screen } from './screen/Screen';
export { FloatingInsetContext, ScreenBannerContext } from './screen/screenContexts';

export { EmptyState } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { ErrorState } from './states/ErrorState';
export { NoResults } from './states/NoResults';
export { PermissionActions, PermissionDenied } from './states/PermissionDenied';
export { QueryState } from './states/QueryState';
export { Skeleton } from './states/Skeleton';
