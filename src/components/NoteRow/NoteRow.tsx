import type { ReactElement } from 'react';
import { View } from 'react-native';
import { daysLeft, headingOf } from '../../notes';
import { markTerms, tagNameOf } from '../../text';
import type { Folder, NoteSummary } from '../../types';
import { counted, formatTimer, formatWhen } from '../../utils';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { HighlightedText } from '../HighlightedText';
import { Icon } from '../Icon';
import { useStyles } from './NoteRow.styles';

const MOST_TAGS = 2;

interface NoteRowProps {
  note: NoteSummary;
  folder: Folder | undefined;
  terms: readonly string[];
}

function standInLine({ isConcealed, memoMs }: NoteSummary): string {
  if (isConcealed) return 'Locked';
  return memoMs === null ? '' : `Recording, ${formatTimer(memoMs)}`;
}

/** What a row of the list shows. */
export function NoteRow({ note, folder, terms }: NoteRowProps): ReactElement {
  const styles = useStyles();
  const { heading, line } = headingOf(note);
  const title = markTerms(heading, terms);
  // An untitled note that matches in its opening words would say the same thing twice.
  const isShownInTitle = !note.title.trim() && title.marks.length >= terms.length;
  const text = (!isShownInTitle && note.excerpt) || line;
  const preview = text ? markTerms(text, terms) : { text: standInLine(note), marks: [] };
  const tagTerms = terms.map(tagNameOf).filter(Boolean);
  const tags = note.tags
    .map((tag) => markTerms(tag, tagTerms))
    .sort((a, b) => b.marks.length - a.marks.length);
  const when = note.deletedAt
    ? `${counted(daysLeft(note.deletedAt), 'day')} left`
    : formatWhen(note.updatedAt);

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <HighlightedText {...title} kind="noteTitle" numberOfLines={1} fills />
        {note.memoMs !== null && (
          <Icon name="waveform" label="Has a recording" size={15} color="inkSoft" />
        )}
        {note.isLocked && (
          <Icon
            name={note.isConcealed ? 'lock' : 'unlocked'}
            label="Has a lock"
            size={15}
            color="inkSoft"
          />
        )}
        {note.isPinned && <Icon name="pin" label="Pinned" size={15} color="inkSoft" />}
        {note.isFavorite && <Icon name="star" label="Starred" size={15} color="star" isFilled />}
      </View>
      {!!preview.text && <HighlightedText {...preview} color="inkSoft" numberOfLines={1} />}
      <View style={[styles.line, styles.details]}>
        {folder && (
          <View style={[styles.line, styles.label]}>
            <Dot color={folder.color} />
            <AppText kind="caption" color="inkSoft" numberOfLines={1} style={styles.label}>
              {folder.name}
            </AppText>
          </View>
        )}
        {tags.slice(0, MOST_TAGS).map((tag) => (
          <HighlightedText
            key={tag.text}
            {...tag}
            kind="fine"
            color="inkSoft"
            numberOfLines={1}
            style={[styles.label, styles.tag]}
          />
        ))}
        {tags.length > MOST_TAGS && (
          <AppText kind="fine" color="inkSoft">
            +{tags.length - MOST_TAGS}
          </AppText>
        )}
        <AppText
          kind="figure"
          color="inkFaint"
          style={styles.figures}
        >{`${counted(note.wordCount, 'word')} · ${when}`}</AppText>
      </View>
    </View>
  );
}
