# Starts throwaway services on free loopback ports, and exports the variables that the tests read.

work_directory=$(mktemp --directory)
chown postgres "$work_directory"
postgres_bin=$(find /usr/lib/postgresql -maxdepth 2 -name bin | sort --version-sort | tail --lines 1)
run_as_postgres="env --chdir $work_directory runuser --user postgres --"
control_postgres="$run_as_postgres $postgres_bin/pg_ctl --pgdata $work_directory/postgres --log $work_directory/postgres.log"

clean_up() {
    [[ -z ${seaweedfs_pid:-} ]] || kill -KILL "$seaweedfs_pid" || true
    $control_postgres stop --mode immediate || true
    rm --recursive --force "$work_directory"
}
trap clean_up EXIT

find_free_port() {
    node --eval "const server = require('net').createServer().listen(0, '127.0.0.1', () => {
        console.log(String(server.address().port));
        server.close();
    })"
}

start_postgres() {
    local port
    port=$(find_free_port)
    $run_as_postgres "$postgres_bin/initdb" --pgdata "$work_directory/postgres" --auth trust --encoding UTF8 \
        --locale C.UTF-8 >/dev/null
    $control_postgres start --wait --options "-p $port -k $work_directory"
    export DATABASE_URL="postgres://postgres@127.0.0.1:$port/chalkline"
    export TEST_POSTGRES_RESTART_COMMAND="$control_postgres restart --wait --mode immediate"
}

start_seaweedfs() {
    local weed=$1 s3_port port_options=() name
    s3_port=$(find_free_port)
    for name in {master,volume,filer}.port {master,volume,filer,s3}.port.grpc; do
        port_options+=("-$name=$(find_free_port)")
    done
    export TEST_S3_ENDPOINT="http://127.0.0.1:$s3_port" TEST_S3_KEY=chalkline TEST_S3_SECRET
    TEST_S3_SECRET=$(openssl rand -hex 16)

    mkdir "$work_directory/objects"
    AWS_ACCESS_KEY_ID=$TEST_S3_KEY AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET "$weed" server -ip=127.0.0.1 \
        -dir="$work_directory/objects" -master.volumeSizeLimitMB=100 -volume.max=30 -master.telemetry=false \
        -s3 -s3.port="$s3_port" -s3.port.iceberg=0 "${port_options[@]}" &>"$work_directory/seaweedfs.log" &
    seaweedfs_pid=$!
    curl --silent --output /dev/null --noproxy '*' --retry 90 --retry-delay 1 --retry-connrefused "$TEST_S3_ENDPOINT"
}
