import { DataTypes } from 'sequelize';
import { TEXT_LIST, textKey, withdrawable } from '../columns.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define('Move', {
    id: textKey(),
    name: TEXT,
    cue: TEXT,
    bodyParts: TEXT_LIST,
    equipment: TEXT_LIST,
    demands: TEXT_LIST,
    fromFirstRelease: { type: BOOLEAN, defaultValue: false },
    demandsChecked: BOOLEAN,
    easier: JSONB,
    harder: JSONB,
    swaps: TEXT_LIST,
    clip: TEXT,
    howTo: TEXT_LIST,
  });
  sequelize.define(
    'Class',
    {
      id: textKey(),
      title: TEXT,
      description: TEXT,
      category: TEXT,
      level: TEXT,
      allLevels: BOOLEAN,
      durationMin: INTEGER,
      bodyParts: TEXT_LIST,
      equipment: TEXT_LIST,
      tags: TEXT_LIST,
      isReplay: BOOLEAN,
      isLighter: BOOLEAN,
      premium: BOOLEAN,
      publishedAt: DATE,
      video: TEXT,
      thumbnail: TEXT,
      captions: TEXT,
      moveIds: TEXT_LIST,
      moves: DataTypes.JSON,
      demands: TEXT_LIST,
      shorterMin: JSONB,
      exercises: TEXT_LIST,
      replacementId: TEXT,
    },
    withdrawable(),
  );
}
