import path from 'node:path';
import { parseOpenStep } from 'plist';
import { z } from 'zod';
import { captures, parseFile } from './tools';

const projectSchema = z.object({
  objects: z.record(
    z.string(),
    z.looseObject({
      isa: z.string(),
      path: z.string().optional(),
      sourceTree: z.string().optional(),
      fileRef: z.string().optional(),
      children: z.array(z.string()).default([]),
      files: z.array(z.string()).default([]),
    }),
  ),
});

/** Our groups have no folder of their own, so every path starts at ios/. */
export function readXcodeProject(ios: string) {
  const { objects } = parseFile(
    `${ios}/Temavia.xcodeproj/project.pbxproj`,
    text => projectSchema.parse(parseOpenStep(text)),
  );

  function filesOf(id: string): string[] {
    const object = objects[id];
    if (!object) return [];
    if (object.fileRef) return filesOf(object.fileRef);
    if (object.isa !== 'PBXFileReference') {
      return [...object.children, ...object.files].flatMap(filesOf);
    }
    const { sourceTree, path: file = '' } = object;
    const isGenerated =
      sourceTree !== '<group>' || file.startsWith('Target Support Files/');
    return isGenerated ? [] : [path.join(ios, file)];
  }

  const filesIn = (isa: string) =>
    Object.keys(objects)
      .filter(id => objects[id]?.isa === isa)
      .flatMap(filesOf);

  return {
    files: filesIn('PBXFileReference'),
    sources: filesIn('PBXSourcesBuildPhase'),
    resources: filesIn('PBXResourcesBuildPhase'),
    undefinedIds: captures(JSON.stringify(objects), /"([0-9A-F]{24})"/g).filter(
      id => !(id in objects),
    ),
  };
}
