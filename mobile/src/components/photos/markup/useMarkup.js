import { MAX_ANNOTATION_COUNT } from '@chalkline/domain/annotations';
import { finishStroke } from '@chalkline/domain/annotationStrokes';
import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { useState } from 'react';

function appendAnnotation({ annotations }, annotation) {
    const canAppend = annotation && annotations.length < MAX_ANNOTATION_COUNT;
    return { annotations: canAppend ? [...annotations, annotation] : annotations, stroke: null };
}

function appendPoint({ annotations, stroke }, point) {
    return { annotations, stroke: stroke && { ...stroke, points: [...stroke.points, point] } };
}

/** The state of the markup editor. `stroke` is the annotation under the finger, or null. */
export function useMarkup(initialAnnotations) {
    const [initialState] = useState({ annotations: initialAnnotations, stroke: null });
    const [state, setState] = useState(initialState);
    return {
        ...state,
        isFull: state.annotations.length >= MAX_ANNOTATION_COUNT,
        hasChanges: () => hasFields(pickChangedFields(initialState, state)),
        startStroke: (stroke) => setState(({ annotations }) => ({ annotations, stroke })),
        extendStroke: (point) => setState((current) => appendPoint(current, point)),
        endStroke: () =>
            setState((current) => appendAnnotation(current, current.stroke && finishStroke(current.stroke))),
        addAnnotation: (annotation) => setState((current) => appendAnnotation(current, annotation)),
        removeLastAnnotation: () =>
            setState(({ annotations }) => ({ annotations: annotations.slice(0, -1), stroke: null })),
    };
}
