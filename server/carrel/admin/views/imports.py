"""Uploads a file, previews it with a dry run and imports it, both in the worker."""

from dataclasses import astuple, replace

from sqladmin import BaseView, expose
from sqlmodel import col, select
from starlette.datastructures import UploadFile
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin import uploads
from carrel.admin.csv_export import build_csv_response
from carrel.admin.formatting import shorten_text
from carrel.admin.forms import ImportOptionsForm, UploadForm
from carrel.admin.middleware import UPLOAD_PATH
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.admin.upload_runner import get_locked_upload_ids, try_lock_upload
from carrel.admin.upload_state import derive_upload_state, get_result
from carrel.core.errors import InvalidRequestError, NotFoundError
from carrel.imports.csv.kinds import CSV_KINDS, build_csv_template
from carrel.imports.options import ImportKind, ImportOptions
from carrel.imports.text import clean_text
from carrel.models.staff import Upload

MAX_FILE_NAME_LENGTH = 120
RECENT_UPLOAD_COUNT = 25


class ImportsView(BaseView):
    name = "Imports"
    icon = "file-import"
    category = "Records"

    @expose("/imports")
    async def show_uploads(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            return await render_uploads(
                staff, UploadForm(kind=request.query_params.get("kind", ImportKind.CATALOG))
            )

    @expose(UPLOAD_PATH, methods=["POST"])
    async def upload_file(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form = UploadForm(staff.form_data)
            if form.validate():
                async with staff.report_refusal():
                    upload = await create_upload(staff, form)
                    return await start_run(staff, upload, form.build_options(dry_run=True))
            return await render_uploads(staff, form)

    @expose("/imports/templates/{kind}.csv")
    async def download_template(self, request: Request) -> Response:
        kind = request.path_params["kind"]
        if kind not in CSV_KINDS:
            raise NotFoundError
        return build_csv_response(build_csv_template(ImportKind(kind)), f"{kind}.csv")

    @expose("/imports/{upload_id:int}")
    async def show_upload(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            return await render_upload(staff, None)

    @expose("/imports/{upload_id:int}/preview", methods=["POST"])
    async def repeat_preview(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form = ImportOptionsForm(staff.form_data)
            if form.validate():
                async with staff.report_refusal():
                    upload = await lock_idle_upload(staff)
                    return await start_run(staff, upload, form.build_options(dry_run=True))
            return await render_upload(staff, form)

    @expose("/imports/{upload_id:int}/run", methods=["POST"])
    async def run_upload(self, request: Request) -> Response:
        """Run with the options of the last run: as a preview if the form says so."""
        async with open_staff_request(request) as staff:
            async with staff.report_refusal():
                upload = await lock_idle_upload(staff)
                dry_run = staff.get_form_text("mode") != "import"
                options = replace(uploads.get_options(upload), dry_run=dry_run)
                return await start_run(staff, upload, options)
            return staff.redirect("show_upload", upload_id=staff.get_path_id("upload_id"))


async def create_upload(staff: StaffRequest, form: UploadForm) -> Upload:
    settings, file = staff.context.settings, staff.form_data.get("file")
    if not isinstance(file, UploadFile) or not file.filename:
        raise InvalidRequestError("Choose a file to upload")
    upload = Upload(
        created_at=staff.now,
        queued_at=staff.now,
        username=staff.username,
        kind=form.kind.data,
        file_name=shorten_text(clean_text(file.filename), MAX_FILE_NAME_LENGTH),
        size_bytes=file.size or 0,
        storage_key=await uploads.store_file(settings, file),
        options={},
    )
    staff.session.add(upload)
    return upload


async def get_upload(staff: StaffRequest) -> Upload:
    upload = await staff.session.get(Upload, staff.get_path_id("upload_id"))
    if upload is None:
        raise NotFoundError("This import no longer exists")
    return upload


async def lock_idle_upload(staff: StaffRequest) -> Upload:
    if not await try_lock_upload(staff.session, staff.get_path_id("upload_id")):
        raise InvalidRequestError("This file is being processed. Wait until it has finished")
    upload = await get_upload(staff)
    if upload.storage_key is None:
        raise InvalidRequestError("This file is no longer on the server. Upload it again")
    return upload


async def start_run(staff: StaffRequest, upload: Upload, options: ImportOptions) -> Response:
    uploads.prepare_run(upload, options, staff.now)
    run_name = "a preview" if options.dry_run else "the import"
    # The next page shows the run's state, which a notice could contradict.
    staff.log_action(f"Started {run_name} of {upload.file_name} ({upload.kind})")
    await staff.session.commit()
    await uploads.enqueue_run(staff.session, staff.context.settings, upload)
    return staff.redirect("show_upload", upload_id=upload.id)


async def render_uploads(staff: StaffRequest, form: UploadForm) -> Response:
    query = select(Upload).order_by(col(Upload.id).desc()).limit(RECENT_UPLOAD_COUNT)
    recent_uploads = (await staff.session.exec(query)).all()
    locked_ids = await get_locked_upload_ids(staff.session)
    return await staff.render(
        "imports/list.html",
        form=form,
        csv_kinds=CSV_KINDS,
        max_megabytes=staff.context.settings.max_upload_megabytes,
        uploads=[(row, derive_upload_state(row, locked_ids, staff.now)) for row in recent_uploads],
    )


async def render_upload(staff: StaffRequest, form: ImportOptionsForm | None) -> Response:
    upload = await get_upload(staff)
    options = uploads.get_options(upload)
    if form is None:
        form = ImportOptionsForm(
            encoding=options.encoding,
            date_order=options.date_order or "",
            copy_field=":".join(astuple(options.copy_field)) if options.copy_field else "",
        )
    return await staff.render(
        "imports/detail.html",
        upload=upload,
        state=derive_upload_state(upload, await get_locked_upload_ids(staff.session), staff.now),
        is_preview=options.dry_run,
        can_run=upload.storage_key is not None,
        result=get_result(upload),
        form=form,
    )
